export { confirmAndDeleteEvent } from './confirm-and-delete-event';
export { NextEventNotice } from './next-event-notice';
