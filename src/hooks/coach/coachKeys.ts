export const coachKeys = {
  status: ['coach', 'status'] as const,
  chat: ['coach', 'chat'] as const,
};
