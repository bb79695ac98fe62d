export { EventNotesScreen as default } from '../../../features/notes/notes-screen';
