import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

/** The icon of each route that has a tab or a Home tile. Its name is the string `destinations.<route>`. */
export const DESTINATION_ICONS = {
  Home: House,
  Text: Languages,
  Voice: Mic,
  Camera,
  Photo: Image,
  Conversation: MessagesSquare,
  Currency: Banknote,
  Tip: ReceiptText,
  Units: Ruler,
  Phrases: BookOpen,
  Packs: CloudDownload,
  History,
  Settings: SlidersHorizontal,
};
