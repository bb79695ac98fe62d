export { RootLayout as default } from '../features/startup/root-layout';
export { RenderErrorScreen as ErrorBoundary } from '../features/startup/render-error-screen';

// A screen opened by a link has the events list beneath it.
export const unstable_settings = { anchor: 'index' };
