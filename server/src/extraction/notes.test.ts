import { describe, expect, it } from 'vitest';

import { listItems, listSyllabusItems } from './test/buildPage.ts';

describe('notes', () => {
  it('keeps undated bullets and reads relative dates', () => {
    const text = `
Moving house
- buy boxes
- Call the landlord tomorrow at 3pm
- Return the keys by Sep 30
- Deposit due Sep 3`;
    expect(listItems(text)).toEqual([
      '2027-08-24 15:00 Call the landlord',
      '2027-09-03 Deposit',
      '2027-09-30 Return the keys',
      'Buy boxes',
    ]);
  });

  it('reads a list without bullets', () => {
    expect(listItems('To do\nWater the plants\nRenew passport')).toEqual([
      'Water the plants',
      'Renew passport',
    ]);
  });

  it('ignores the undated bullets of a syllabus', () => {
    expect(listSyllabusItems('• Explain plate tectonics\n• Identify minerals')).toEqual([]);
  });

  it('reads each upcoming date in the prose of a newsletter', () => {
    const text = `
Welcome back! We had a lovely open house on August 18. Picture Day is Thursday,
September 9. Permission slips are due September 14. Please return the contact form by
August 30.`;
    expect(listItems(text)).toEqual([
      '2027-08-30 Return the contact form',
      '2027-09-09 Picture Day',
      '2027-09-14 Permission slips',
    ]);
  });

  it('reads the finish date of each row of a plan, and not the heading below it', () => {
    const text = `
Task                Owner     Start      Finish
Content audit       Priya     Sep 1      Sep 10
Wireframes          Tom       Sep 13     Sep 24

Risks`;
    expect(listItems(text)).toEqual(['2027-09-10 Content audit', '2027-09-24 Wireframes']);
  });
});
