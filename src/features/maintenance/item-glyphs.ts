import type { Glyph } from '@/components/ui/icon';
import type { ItemType } from '@/lib/records/maintenance';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cog from 'lucide-react-native/icons/cog';
import Disc from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Wrench from 'lucide-react-native/icons/wrench';

export const ITEM_GLYPHS: Record<ItemType, Glyph> = { oilChange: Droplet, brakePads: Disc, tyres: LifeBuoy, service: Wrench, inspection: ClipboardCheck, other: Cog };
