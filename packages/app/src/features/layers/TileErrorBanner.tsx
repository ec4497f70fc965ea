import { SECOND_MS } from '@wildland/core/time/durations';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { useMapEvent } from '../map/useMap';

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

export function TileErrorBanner(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useMapEvent('tileError', () => setIsVisible(true));
  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => setIsVisible(false), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);
  return isVisible && <Banner icon={ImageOff} message="Map tiles unavailable" />;
}
