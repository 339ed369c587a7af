import { createContext, useContext } from "react";
import { type ExtractState, type StoreApi, useStore } from "zustand";

import type { Settings } from "@/src/lib/data/settings";
import type { Stores } from "@/src/lib/stores/create-stores";

export const StoresContext = createContext<Stores | null>(null);

type StateOf<Name extends keyof Stores> = ExtractState<Stores[Name]>;
type ActionsOf<State> = {
  [
    Key in keyof State as State[Key] extends (...args: never[]) => unknown
      ? Key
      : never
  ]: State[Key];
};

function useNamedStore<Name extends keyof Stores>(
  name: Name,
): StoreApi<StateOf<Name>> {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error(`store "${name}" requires a StoresContext`);
  return stores[name] as unknown as StoreApi<StateOf<Name>>;
}

/** Subscribes to a part of a store. `selector` must return a primitive or a stable reference. */
export function useStoreState<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: StateOf<Name>) => Value,
): Value {
  return useStore<StoreApi<StateOf<Name>>, Value>(
    useNamedStore<Name>(name),
    selector,
  );
}

/** Returns a store's actions without subscribing to it. */
export function useStoreActions<Name extends keyof Stores>(
  name: Name,
): ActionsOf<StateOf<Name>> {
  return useNamedStore(name).getState();
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStoreState("settings", (state) => state.settings[name]);
}
