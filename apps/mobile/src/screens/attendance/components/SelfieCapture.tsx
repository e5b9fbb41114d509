import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, Gradient, Icon, Notice, Text, Touchable } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { createStyles, useTheme } from '../../../hooks';
import { useServices, type LocalFile, type SelfieViewHandle } from '../../../services';
import { FaceGuide } from './FaceGuide';

const FAILURE_MESSAGE = "That selfie couldn't be saved. Check that your phone has free space, and try again.";

interface SelfieCaptureProps {
  /** Shown while `onCapture` runs. */
  busyMessage: string;
  /** Resolves with a message when the user has to try again. The selfie is deleted afterwards unless it was moved. */
  onCapture: (selfie: LocalFile) => Promise<string | null>;
  /** Shown between the picture and the shutter, unless there is an error to show. */
  children: ReactNode;
}

export function SelfieCapture({ busyMessage, onCapture, children }: SelfieCaptureProps) {
  const { camera, crashReporter, files, haptics } = useServices();
  const styles = useStyles();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const selfieViewRef = useRef<SelfieViewHandle>(null);
  // State changes only on the next render, which a double tap can precede.
  const isCapturingRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const markReady = useCallback(() => setCameraStatus('ready'), []);

  function handleCameraError(error: Error) {
    crashReporter.recordError(error);
    setCameraStatus('failed');
  }

  async function submitSelfie(selfieView: SelfieViewHandle): Promise<string | null> {
    try {
      const selfie = await selfieView.captureSelfie();
      return await onCapture(selfie).finally(() => files.deleteFile(selfie).catch(crashReporter.recordError));
    } catch (error) {
      crashReporter.recordError(error);
      return FAILURE_MESSAGE;
    }
  }

  async function handleShutterPress() {
    if (isCapturingRef.current || !selfieViewRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    haptics.playImpact();
    const message = await submitSelfie(selfieViewRef.current);
    // After a success the screen is replaced, and the shutter stays locked during the transition.
    if (message !== null) {
      haptics.notifyError();
      setErrorMessage(message);
      setIsBusy(false);
      isCapturingRef.current = false;
    }
  }

  if (cameraStatus === 'failed') {
    return (
      <EmptyState
        icon="camera-off-outline"
        accent="error"
        title="The camera didn't start"
        message="Close other apps that use the camera, then try again."
        action={{ label: 'Retry', icon: 'refresh', onPress: () => setCameraStatus('starting') }}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.viewfinder}>
        {isFocused && (
          <camera.SelfieView
            ref={selfieViewRef}
            style={StyleSheet.absoluteFill}
            onReady={markReady}
            onError={handleCameraError}
          />
        )}
        <FaceGuide />
        <View style={styles.hint}>
          <Text variant="control" color="onToast" isCentered aria-live="polite" maxFontSizeMultiplier={1.4}>
            {isBusy ? busyMessage : 'Fit your face in the oval'}
          </Text>
        </View>
      </View>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : children}
      <Touchable
        label="Take selfie"
        aria-busy={isBusy}
        disabled={isBusy || cameraStatus !== 'ready'}
        onPress={handleShutterPress}
        style={styles.shutterRing}
      >
        <Gradient style={styles.shutter}>
          {isBusy ? (
            <ActivityIndicator color={colors.onGradient} aria-hidden />
          ) : (
            <Icon name="camera" size={28} color="onGradient" />
          )}
        </Gradient>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.toast,
  },
  hint: {
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.toast,
  },
  shutterRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutter: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: 32 },
}));
