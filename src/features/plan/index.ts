export { DaySessions } from './day-sessions';
export { UnloggedSheet } from './unlogged-sheet';
