import { DESTINATION_ICONS } from '../../constants/destinationIcons';

export const MODE_ICONS = {
  text: DESTINATION_ICONS.Text,
  voice: DESTINATION_ICONS.Voice,
  camera: DESTINATION_ICONS.Camera,
  photo: DESTINATION_ICONS.Photo,
  conversation: DESTINATION_ICONS.Conversation,
};
