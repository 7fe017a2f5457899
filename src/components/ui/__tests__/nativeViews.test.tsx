import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { DeviceContext } from '../../../hooks/services';
import { i18n } from '../../../i18n/index';
import { phoneDevice } from '../../../services/device/phoneDevice';
import { Button } from '../Button';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

// What each part must hand to the native view. The browser shows none of these faults.

function show(element: ReactElement) {
  render(
    <I18nextProvider i18n={i18n}>
      <DeviceContext value={phoneDevice}>{element}</DeviceContext>
    </I18nextProvider>,
  );
}

it('covers the parent of a spinner with a view that Fabric keeps', () => {
  show(<Spinner />);

  expect(screen.root).toHaveProp('collapsable', false);
  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
});

it('gives no line height to a label that shrinks to fit', () => {
  show(
    <Text type="label" adjustsFontSizeToFit>
      Practising
    </Text>,
  );

  expect(screen.root).toHaveStyle({ fontSize: 11, lineHeight: undefined });
});

it('fades a disabled button as one layer', () => {
  show(<Button label="Save" isDisabled onPress={() => {}} />);

  expect(screen.getByRole('button')).toHaveProp(
    'needsOffscreenAlphaCompositing',
    true,
  );
});
