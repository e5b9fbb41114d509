import { enrolFace, toApiError } from '@crewfold/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Row, RowGroup, Screen } from '../../components';
import { useIsOnline, usePermission } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useServices, type LocalFile } from '../../services';
import { storeUser } from '../../store/session';
import { useCurrentUser } from '../../store/sessionStore';
import { invalidatePaths } from '../../utils/queries';
import { EVENT_TEXT } from './attendanceText';
import { Outcome } from './components/Outcome';
import { SelfieCapture } from './components/SelfieCapture';
import { SettingsPrompt } from './components/SettingsPrompt';
import { CAMERA_DENIED_TEXT } from './permissionText';

const TITLE = 'Face enrolment';

function EnrolmentIntroduction({ onContinue }: { onContinue: () => void }) {
  const isOnline = useIsOnline();
  return (
    <Screen
      title={TITLE}
      footer={<Button icon="camera-outline" label="Open camera" isDisabled={!isOnline} onPress={onContinue} />}
    >
      <Outcome
        icon="face-recognition"
        accent="primary"
        title="Enrol your face"
        message="Take one selfie now. Each check-in is compared with it to confirm that it is you."
      />
      {!isOnline && <Notice tone="warning" message="Connection needed. Enrol when you're back online." />}
      <RowGroup>
        <Row
          icon="white-balance-sunny"
          accent="orange"
          title="Face the light"
          subtitle="Take off sunglasses, a mask or a helmet."
        />
        <Row
          icon="account-outline"
          accent="blue"
          title="Only you in the picture"
          subtitle="Hold the phone at eye level."
        />
        <Row
          icon="shield-lock-outline"
          accent="teal"
          title="Kept private"
          subtitle="Your manager can't see it, and it is deleted when you leave the organisation."
        />
      </RowGroup>
    </Screen>
  );
}

export function FaceEnrolmentScreen({
  navigation,
  route,
}: DomainScreenProps<AttendanceStackParamList, 'FaceEnrolment'>) {
  const nextType = route.params?.nextType;
  const { camera, files, haptics } = useServices();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const { status: cameraStatus, requestPermission } = usePermission(camera);
  const [hasReadIntroduction, setHasReadIntroduction] = useState(false);

  async function openCamera() {
    await requestPermission();
    setHasReadIntroduction(true);
  }

  async function enrolSelfie(selfie: LocalFile) {
    const part = await files.createUploadPart(selfie);
    const error = await enrolFace({ selfie: part }).then(() => null, toApiError);
    // "Already enrolled" follows an attempt whose response was lost.
    if (error && error.code !== 'face_already_enrolled') {
      return error.message;
    }
    haptics.notifySuccess();
    await storeUser({ ...user, isFaceEnrolled: true });
    void invalidatePaths(queryClient, ['/me']);
    return null;
  }

  if (user.isFaceEnrolled) {
    const footer = nextType ? (
      <Button
        label={EVENT_TEXT[nextType].action}
        trailingIcon="arrow-right"
        onPress={() => navigation.replace('CheckIn', { type: nextType })}
      />
    ) : (
      <Button label="Done" onPress={navigation.goBack} />
    );
    return (
      <Screen title={TITLE} footer={footer}>
        <View style={styles.centred}>
          <Outcome
            icon="check-bold"
            accent="success"
            title="Face enrolled"
            message="You can check in with a selfie. To replace this photo, ask HR to reset it."
          />
        </View>
      </Screen>
    );
  }
  if (!hasReadIntroduction) {
    return <EnrolmentIntroduction onContinue={openCamera} />;
  }
  return (
    <Screen title={TITLE} isScrollable={false}>
      {cameraStatus === 'granted' ? (
        <SelfieCapture busyMessage="Enrolling your face…" onCapture={enrolSelfie}>
          <Notice message="Make it a clear one: only HR can reset this photo." />
        </SelfieCapture>
      ) : (
        <SettingsPrompt {...CAMERA_DENIED_TEXT} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
