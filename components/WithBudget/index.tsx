import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Budget } from '@/lib/domain/budget';
import { useStoreState } from '@/store/hooks';
import { Button } from '../Button';
import { Placeholder } from '../Placeholder';
import { Screen } from '../Screen';

/** What a stale link, or the browser's Forward button, leads to. */
export function Gone({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Not found">
      <Placeholder icon="help-circle-outline" title={title}>
        <Button title="Back to budgets" onPress={() => navigation.dispatch(StackActions.popToTop())} />
      </Placeholder>
    </Screen>
  );
}

/** Draws its screen once the budget has been read. The detail screen, lower in the stack, opens it. */
export function WithBudget({
  id,
  children,
}: {
  id: string;
  children: (budget: Budget) => ReactNode;
}): ReactNode {
  const budget = useStoreState(({ open }) => (open?.budget.id === id ? open.budget : undefined));
  const name = useStoreState(({ summaries }) => summaries.find((summary) => summary.id === id)?.name);
  if (budget) return children(budget);
  return name === undefined ? (
    <Gone title="This budget no longer exists" />
  ) : (
    <Screen title={name}>{null}</Screen>
  );
}
