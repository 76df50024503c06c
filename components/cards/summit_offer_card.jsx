export { SummitApproachCard as SummitOfferCard } from './summit_approach_card';
