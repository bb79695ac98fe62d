export { SessionEditorScreen as default } from '../features/plan/session-editor/session-editor-screen';
