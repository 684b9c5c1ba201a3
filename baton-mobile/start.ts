import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import './global.css';
import { setDependencies, type AppDependencies } from './lib/dependencies';
import './lib/i18n';

export function startApp(dependencies: AppDependencies): void {
  setDependencies(dependencies);
  // The root layout hides the splash screen once the session is restored.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
