import { DATA_STATES } from './data-states';
import { EDITOR_STATES } from './editor-states';
import { SCREEN_STATES } from './screen-states';

export const APP_STATES = [...SCREEN_STATES, ...EDITOR_STATES, ...DATA_STATES];
