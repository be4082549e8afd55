export { findMentions } from '@daylark/core';
