export { RaceReviewScreen as default } from '../features/race-review/race-review-screen';
