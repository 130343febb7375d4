import { Prompt_400Regular } from '@expo-google-fonts/prompt/400Regular';
import { Prompt_500Medium } from '@expo-google-fonts/prompt/500Medium';
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

const FONT_SOURCES = { Prompt_400Regular, Prompt_500Medium, Prompt_600SemiBold, ...Feather.font, ...MaterialCommunityIcons.font };

/** Returns true once the fonts have loaded or failed. After a failure the app runs with the system font. */
const useAppFonts = () => {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
};

export default useAppFonts;
