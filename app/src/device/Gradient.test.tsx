import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {Gradient} from './Gradient';

test('the gradient fills the padding too', () => {
  render(<Gradient colors={['#000', '#fff']} style={{padding: 24}} />);
  expect(screen.root).toHaveStyle({padding: 24, overflow: 'hidden'});
  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toEqual(StyleSheet.absoluteFill);
});
