import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import CrashScreen from '../screens/CrashScreen';
import { stopRide } from '../store/rideSlice';

const CrashBoundary = ({ children }) => {
  const { screen } = useDevice();
  const dispatch = useDispatch();

  // A ride screen that crashes in its first render never mounts, so it cannot undo what Start has done.
  const handleError = () => {
    dispatch(stopRide());
    screen.unlockOrientation();
    screen.hideSplash();
  };

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
};

export default CrashBoundary;
