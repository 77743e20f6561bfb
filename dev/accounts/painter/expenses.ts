import { DAY_MS, parisDay, type Instant } from '../../../core/calendar/days';
import { eurosToCents } from '../../../core/money/amounts';
import type { Expense, ExpenseCategory } from '../../../core/records/expense';
import { sampleExpense } from '../samples';

const SPENT: [daysAgo: number, merchant: string, euros: number, category: ExpenseCategory][] = [
  [1, 'Comptoir des Peintres', 214.8, 'materials'],
  [2, 'Le Relais des Artisans', 17.9, 'meals'],
  [4, 'Station du Pont', 78.45, 'fuel'],
  [9, 'Outillage de l’Ouest', 129, 'tools'],
  [14, 'Comptoir des Peintres', 342.16, 'materials'],
  [21, 'Déchèterie professionnelle', 36, 'other'],
  [26, 'Station du Pont', 81.2, 'fuel'],
  [33, 'Papiers et Couleurs', 96.7, 'materials'],
  [45, 'Le Relais des Artisans', 19.4, 'meals'],
  [52, 'Comptoir des Peintres', 288.54, 'materials'],
  [58, 'Station du Pont', 74.63, 'fuel'],
  [92, 'Loc’Échafaudages', 420, 'tools'],
  [95, 'Comptoir des Peintres', 511.2, 'materials'],
];

export const expensesBefore = (now: Instant): Expense[] =>
  SPENT.map(([daysAgo, merchant, euros, category]) => {
    const createdAt = now - daysAgo * DAY_MS;
    const rate = category === 'meals' ? 10 : 20;
    const vat = eurosToCents((euros * rate) / (100 + rate));
    return sampleExpense(merchant, euros, { category, vat, createdAt, date: parisDay(createdAt) });
  });
