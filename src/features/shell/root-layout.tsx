import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FailureScreen } from '@/components/notice-screens';
import { Palette } from '@/components/ui/colors';
import { QuestionHost } from '@/components/ui/question-host';
import { ToastHost } from '@/components/ui/toast';
import { loadFonts } from '@/lib/device/fonts';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/queries';
import { AppStack } from './app-stack';
import '@/global.css';

void SplashScreen.preventAutoHideAsync();
loadFonts();

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <FailureScreen root error={error} onRetry={resetErrorBoundary} />;
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <View className="flex-1 items-center bg-page">
              <View className="w-full max-w-xl flex-1">
                <Palette>
                  <QuestionHost>
                    <ErrorBoundary FallbackComponent={CrashScreen}><AppStack /></ErrorBoundary>
                  </QuestionHost>
                  <ToastHost />
                </Palette>
              </View>
            </View>
          </QueryClientProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
