import type { Glyph } from '@/components/ui/icon';
import type { Extra } from '@/lib/records/extra';
import Droplets from 'lucide-react-native/icons/droplets';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SquareParking from 'lucide-react-native/icons/square-parking';

export const EXTRA_GLYPHS: Record<Extra['category'], Glyph> = { wash: Droplets, parking: SquareParking, toll: Route, accessory: ShoppingBag, insurance: Shield, other: ReceiptText };
