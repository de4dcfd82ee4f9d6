export { LastCommunity as default } from '../../components/shell/LastCommunity';
