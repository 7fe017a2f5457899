import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Take } from '../../domain/takes/take';
import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { playMine } from '../../stores/shadowing/listening';
import { takeChosen } from '../../stores/shadowing/slice';
import { removeTake } from '../../stores/shadowing/takes';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';

interface Props {
  takes: Take[];
  chosen: Take;
  onClose(): void;
}

export function TakesSheet({ takes, chosen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [takeToDelete, setTakeToDelete] = useState<Take | null>(null);
  const numberOf = (take: Take): { number: number } => ({
    number: takes.indexOf(take) + 1,
  });

  if (takeToDelete) {
    return (
      <Dialog
        isDestructive
        title={t('shadowing.deleteQuestion', numberOf(takeToDelete))}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setTakeToDelete(null);
          void dispatch(removeTake(takeToDelete));
        }}
        onClose={() => setTakeToDelete(null)}
      />
    );
  }

  return (
    <Sheet title={t('shadowing.takes')} onClose={onClose}>
      {[...takes].reverse().map(take => (
        <Fragment key={take.id}>
          <Divider />
          <Row>
            <IconButton
              icon="play"
              label={t('shadowing.playTake', numberOf(take))}
              onPress={() => {
                dispatch(takeChosen(take.id));
                void dispatch(playMine());
              }}
            />
            <View style={layout.fill}>
              <ListRow
                role="radio"
                label={t('shadowing.take', numberOf(take))}
                detail={`${format.seconds(take.durationMs, 1)} · ${format.day(take.createdAt)}`}
                isOn={take === chosen}
                endIcon={
                  take === chosen ? 'radio-button-on' : 'radio-button-off'
                }
                onPress={() => {
                  dispatch(takeChosen(take.id));
                  onClose();
                }}
              />
            </View>
            <IconButton
              icon="trash-outline"
              label={t('shadowing.deleteTake', numberOf(take))}
              onPress={() => setTakeToDelete(take)}
            />
          </Row>
        </Fragment>
      ))}
    </Sheet>
  );
}
