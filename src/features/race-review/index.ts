export { RaceReviewCard } from './race-review-card';
