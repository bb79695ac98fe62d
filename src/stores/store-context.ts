import { createContext, use } from 'react';
import type { EventModel } from './event-model';
import type { RootStore } from './root-store';

export const StoresContext = createContext<RootStore | null>(null);

/** Provided by an event's tabs, for the event on screen. */
export const EventModelContext = createContext<EventModel | null>(null);

export function useStores(): RootStore {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useEventModel(): EventModel {
  const model = use(EventModelContext);
  if (!model) throw new Error('useEventModel requires an EventModelContext provider');
  return model;
}
