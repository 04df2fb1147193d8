import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type InBudget = { budgetId: string };

export type Routes = {
  BudgetList: undefined;
  BudgetEditor: InBudget | undefined;
  Rename: InBudget;
  BudgetDetail: InBudget;
  CategoryEditor: InBudget & { categoryId?: string };
  ItemEditor: InBudget & { itemId?: string; categoryId?: string };
  Worksheet: InBudget & { categoryId?: string };
  Transfer: InBudget & { arrivesIn?: string };
  ExpenseMix: InBudget;
  Import: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
