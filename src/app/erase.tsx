export { EraseScreen as default } from '../features/settings/erase-screen';
