import { NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { SignInExtrasContext } from "@/components/sign-in/sign-in-extras";
import { ErrorBoundary } from "@/components/ui/error-boundary";
import { ToastProvider } from "@/components/ui/toast";
import { useLayout } from "@/hooks/use-layout";
import { type Services, ServicesContext } from "@/hooks/use-services";
import { SessionContext } from "@/hooks/use-session";
import { navigationTheme } from "@/theme";

import { createLinking } from "./linking";
import { formatDocumentTitle } from "./pages";
import { RootNavigator } from "./root-navigator";
import { UpdateScreen } from "./screens/update-screen";
import { useAppFonts } from "./use-app-fonts";
import { useRunningSession } from "./use-running-session";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  signInExtras?: ReactNode;
}

export function App({ services, signInExtras }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary>
          <ServicesContext value={services}>
            <SignInExtrasContext value={signInExtras}>
              <RunningApp services={services} />
            </SignInExtrasContext>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Holds the splash screen for as long as it is mounted. */
function Splash(): null {
  useEffect(() => () => SplashScreen.hide(), []);
  return null;
}

function RunningApp({ services }: { services: Services }): ReactElement {
  const session = useRunningSession(services);
  const state = useStore(session.store);
  const isTooOld = useStore(services.firebase.isAppTooOld);
  const hasFonts = useAppFonts();
  const { isWide } = useLayout();

  if (state.status === "failed") throw state.error;
  if (state.status === "starting" || !hasFonts) return <Splash />;
  if (isTooOld) return <UpdateScreen />;
  return (
    <SessionContext value={session}>
      <ToastProvider>
        <NavigationContainer
          theme={navigationTheme}
          linking={createLinking(services.settings.webUrl, {
            hasSidebar: isWide,
            isInCompany: state.status === "inCompany",
          })}
          documentTitle={{ formatter: formatDocumentTitle }}
        >
          <RootNavigator />
        </NavigationContainer>
      </ToastProvider>
    </SessionContext>
  );
}
