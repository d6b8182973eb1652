import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';

import { WEATHER_ICONS } from '../../components/days/weatherIcons';
import type { IconShape } from '../../components/marks/Icon';
import { en } from '../../locales/en';
import { useFormats } from '../../locales/useFormats';
import { updatedLabel } from '../../locales/words/skyWords';
import { useSettings, useToday } from '../../state/useStores';
import { useLiveLook, useOutlook } from '../../state/useWeather';

interface WeatherWords {
  icon: IconShape;
  title: string;
  note: string;
  /** For a screen reader, when the icon says something that the words do not. */
  label?: string;
}

export function useWeatherWords(): WeatherWords {
  const { location } = useSettings();
  const { today, updatedAt } = useOutlook();
  const { light } = useLiveLook();
  const day = useToday();
  const formats = useFormats();

  if (!location)
    return { icon: MapPin, title: en.today.choosePlace, note: en.today.choosePlaceWhy };
  if (!today || !updatedAt)
    return { icon: MapPin, title: location.label, note: en.today.noForecast };

  const title = formats.temperatureRange(today);
  const note = updatedLabel(updatedAt, day, formats);
  const clearNight = today.condition === 'clear' && light !== 'day';
  return {
    icon: clearNight ? Moon : WEATHER_ICONS[today.condition],
    title,
    note,
    label: [location.label, en.sky.conditions[today.condition], title, note].join(', '),
  };
}
