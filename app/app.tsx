import { type InitialState, NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { SignInExtrasContext } from "@/components/sign-in/sign-in-extras";
import { TypedEmailProvider } from "@/components/sign-in/typed-email";
import { ErrorBoundary } from "@/components/ui/error-boundary";
import { ToastProvider } from "@/components/ui/toast";
import { tagOf } from "@/domain/language/locale";
import { ChooseLanguageContext } from "@/hooks/use-choose-language";
import { useLayout } from "@/hooks/use-layout";
import { type Services, ServicesContext, useServices } from "@/hooks/use-services";
import { SessionContext } from "@/hooks/use-session";
import { navigationTheme } from "@/theme";

import { createLinking } from "./linking";
import { formatDocumentTitle } from "./pages";
import { RootNavigator } from "./root-navigator";
import { UpdateScreen } from "./screens/update-screen";
import { useRunningSession } from "./shared-session";
import { useAppFonts } from "./use-app-fonts";
import { useLocale } from "./use-locale";
import { useMailLocale } from "./use-mail-locale";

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
  const { locale, chooseLanguage } = useLocale(services.device.files);

  if (state.status === "failed") throw state.error;
  if (state.status === "starting" || !hasFonts || !locale) return <Splash />;
  if (isTooOld) return <UpdateScreen key={tagOf(locale)} />;
  return (
    <SessionContext value={session}>
      <ChooseLanguageContext value={chooseLanguage}>
        <ToastProvider>
          <TypedEmailProvider>
            <Screens localeTag={tagOf(locale)} isInCompany={state.status === "inCompany"} />
          </TypedEmailProvider>
        </ToastProvider>
      </ChooseLanguageContext>
    </SessionContext>
  );
}

interface ScreensProps {
  localeTag: string;
  isInCompany: boolean;
}

/** A component keeps the words that it was drawn with. So a new language starts all afresh, on the same page. */
function Screens({ localeTag, isInCompany }: ScreensProps): ReactElement {
  const { webUrl } = useServices().settings;
  const { isWide } = useLayout();
  useMailLocale(localeTag);
  const [openScreens, setOpenScreens] = useState<InitialState>();

  return (
    <NavigationContainer
      key={localeTag}
      initialState={openScreens}
      onStateChange={setOpenScreens}
      theme={navigationTheme}
      linking={createLinking(webUrl, { hasSidebar: isWide, isInCompany })}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
