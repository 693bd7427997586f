export { default as LIMITS } from '@/api/generated/limits.json';
