import './src/ui/theme/configure-unistyles';
import { nativeDependencies } from './src/platform/native-dependencies';
import { registerApp } from './src/register-app';

registerApp(nativeDependencies);
