export { EventEditorScreen as default } from '../features/events/editor/event-editor-screen';
