import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { getRuntime } from '../../runtime/runtime';
import { RuntimeContext, useServices } from '../../runtime/useRuntime';
import { FONT_ASSETS } from '../../ui/fonts';
import { AppShell } from './AppShell';
import { StartupErrorScreen } from './StartupErrorScreen';

// A request made offline fails at once and shows its error, instead of waiting for a connection.
const REQUEST_DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { ...REQUEST_DEFAULTS, refetchOnWindowFocus: false, structuralSharing: false },
      mutations: REQUEST_DEFAULTS,
    },
  });
}

function RuntimeLoader(): ReactNode {
  const services = useServices();
  const runtimeQuery = useQuery({ queryKey: ['runtime'], queryFn: () => getRuntime(services) });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = (areFontsLoaded || fontError !== null) && !runtimeQuery.isPending;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (runtimeQuery.isError) {
    return (
      <StartupErrorScreen error={runtimeQuery.error} onRetry={() => void runtimeQuery.refetch()} />
    );
  }
  return (
    <RuntimeContext value={runtimeQuery.data}>
      <AppShell />
    </RuntimeContext>
  );
}

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <RuntimeLoader />
    </QueryClientProvider>
  );
}
