export { CompareTapersScreen as default } from '../features/race-review/compare-tapers-screen';
