import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useKeptPicture } from '@/components/picture/useKeptPicture';
import { useRecords } from '@/context/records';
import { offeredPicture } from '@/lib/pictures/handover';

export type Source = { uri: string; isInNotebook: boolean };

/** The picture that the route names: a notebook entry's, or one that the screen underneath holds. */
export function useGivenPicture(): Source | 'none' | 'looking' | 'gone' {
  const { entry, picture: token } = useLocalSearchParams<{ entry?: string; picture?: string }>();
  const { notebook } = useRecords();
  const isLoaded = useStore(notebook, (state) => state.isLoaded);
  const keptUri = useKeptPicture(
    useStore(notebook, ({ entries }) => entries.find(({ id }) => id === entry)?.imageUri ?? null),
  );
  const [offered] = useState(() => (token ? offeredPicture(token) : null));

  if (offered) return { uri: offered.uri, isInNotebook: false };
  if (keptUri) return { uri: keptUri, isInNotebook: true };
  if (entry && (!isLoaded || keptUri === undefined)) return 'looking';
  return entry || token ? 'gone' : 'none';
}
