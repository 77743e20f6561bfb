import { create } from 'zustand';

/** Which quote's questions are on screen. Home sets it, so that a new draft opens with them. */
export const useOpenQuestions = create<{ quoteId: string | null }>(() => ({ quoteId: null }));

export const openQuestions = (quoteId: string) => useOpenQuestions.setState({ quoteId });
export const closeQuestions = () => useOpenQuestions.setState({ quoteId: null });
