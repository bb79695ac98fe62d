export { CheckInHistoryScreen as default } from '../features/check-in/check-in-history-screen';
