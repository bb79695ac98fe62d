export { NotFoundScreen } from '../../components/navigation';
