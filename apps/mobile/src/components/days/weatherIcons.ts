import type { Condition } from '@mistleaf/almanac/weather/weatherDay';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';

import type { IconShape } from '../marks/Icon';

export const WEATHER_ICONS: Record<Condition, IconShape> = {
  clear: Sun,
  cloudy: Cloud,
  rain: CloudRain,
  snow: Snowflake,
  fog: CloudFog,
};
