export { createBilling as createTestBilling } from '../../app/Services/billing';
