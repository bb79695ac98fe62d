export { confirmAndDeleteEvent } from './confirm-and-delete-event';
export { NextEventNotice } from './next-event-notice';
export { confirmAndRegenerate } from './confirm-and-regenerate';
