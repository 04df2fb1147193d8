import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, IconButton } from '@/components/Button';
import { Placeholder } from '@/components/Placeholder';
import { Screen } from '@/components/Screen';
import { usePageStyle } from '@/components/Screen/usePageStyle';
import { BudgetCard } from './BudgetCard';
import { useStyles } from './styles';
import { useBudgetList } from './useBudgetList';

export function BudgetListScreen(): ReactElement | null {
  const styles = useStyles();
  const page = usePageStyle();
  const { summaries, open, showMenu, create, loadSample, importBackup, openSettings } = useBudgetList();
  if (!summaries) return null;

  return (
    <Screen
      title="Budgets"
      leading={<IconButton icon="settings-outline" label="Settings" onPress={openSettings} />}
      actions={[
        <IconButton key="import" icon="download-outline" label="Import" onPress={importBackup} />,
        <IconButton
          key="add"
          look="filled"
          icon="add"
          label={summaries.length ? 'New budget' : 'Add a budget'}
          onPress={create}
        />,
      ]}
    >
      {summaries.length === 0 ? (
        <Placeholder
          icon="wallet-outline"
          title="No budgets yet"
          message="List what comes in and what goes out, and see what is left each month. It all stays on this device."
        >
          <Button title="New budget" onPress={create} />
          <Button title="Load sample budget" look="secondary" onPress={loadSample} />
          <Button title="Import backup" look="secondary" onPress={importBackup} />
        </Placeholder>
      ) : (
        <GestureHandlerRootView style={styles.fill}>
          <FlatList
            data={summaries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <BudgetCard summary={item} open={open} showMenu={showMenu} />}
            initialNumToRender={7}
            windowSize={5}
            contentContainerStyle={page}
          />
        </GestureHandlerRootView>
      )}
    </Screen>
  );
}
