export {MaterialDesignIcons as Glyph} from '@react-native-vector-icons/material-design-icons/static';
