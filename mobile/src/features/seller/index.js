export { default as SellerActions } from './components/SellerActions';
export { default as SellerStanding } from './components/SellerStanding';
