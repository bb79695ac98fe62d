export { AllNotesScreen as default } from '../features/notes/notes-screen';
