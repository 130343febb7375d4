import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { selectShouldListen, setVoiceStatus } from '../store/rideSlice';
import { selectSettings } from '../store/settingsSlice';
import { createCommandAction } from '../store/signalSlice';
import { createCommandMatcher } from '../voice/createCommandMatcher';

const useVoiceCommands = () => {
  const { speech, platform } = useDevice();
  const { voiceLang } = useSelector(selectSettings);
  const shouldListen = useSelector(selectShouldListen);
  const dispatch = useDispatch();

  useEffect(() => {
    if (!shouldListen) return undefined;
    const matcher = createCommandMatcher({ voiceLang, platform: platform.os });
    dispatch(setVoiceStatus('reconnecting'));

    return speech.startListening({
      voiceLang,
      onResult: ({ transcript, isFinal }) => {
        // Of several commands in one result only the last would be drawn.
        const command = matcher.matchResult({ timeMs: Date.now(), transcript, isFinal }).at(-1);
        if (command) dispatch(createCommandAction(command, 'voice'));
      },
      onTranscriptEnd: () => matcher.resetTranscript(),
      onStatusChange: (voiceStatus) => dispatch(setVoiceStatus(voiceStatus)),
    });
  }, [dispatch, platform, shouldListen, speech, voiceLang]);
};

export default useVoiceCommands;
