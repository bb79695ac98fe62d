export { TrainingLogScreen as default } from '../features/import/training-log-screen';
