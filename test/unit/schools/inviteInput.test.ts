import { parseEmailList } from '../../../src/domain/schools/emailList';
import { readInviteToken } from '../../../src/domain/schools/inviteLink';

describe('parseEmailList', () => {
  test.each([
    ['lines', 'weiss@school.example\r\n\r\n otto@school.example \r\n'],
    ['commas', 'weiss@school.example,otto@school.example'],
    ['a recipient field', '"Weiß, Anna" <Weiss@School.example>; Otto <otto@school.example>'],
    ['spreadsheet rows', 'Anna\tWeiß\tweiss@school.example\nJan\tOtto\totto@school.example'],
    ['links', 'mailto:weiss@school.example otto@school.example'],
    ['a duplicate', 'weiss@school.example otto@school.example WEISS@school.example'],
  ])('reads %s', (_format, text) => {
    expect(parseEmailList(text)).toEqual({
      emails: ['weiss@school.example', 'otto@school.example'],
      invalidEntries: [],
    });
  });

  test.each([
    ['weiss@school.example\notto@school', 'otto@school'],
    ['weiss@school.example\nJan Otto', 'Jan Otto'],
  ])('reports the invalid entry in %j', (text, invalidEntry) => {
    expect(parseEmailList(text).invalidEntries).toEqual([invalidEntry]);
  });
});

describe('readInviteToken', () => {
  const continueUrl = encodeURIComponent('https://kladde.example/?invite=token');
  const actionUrl = `https://kladde.example/__/auth/action?mode=signIn&continueUrl=${continueUrl}`;

  test.each([
    ['the URL of the site', 'https://kladde.example/?invite=token&mode=signIn&oobCode=code'],
    ['an action link', actionUrl],
    [
      'a universal link',
      `https://kladde.example/__/auth/links?link=${encodeURIComponent(actionUrl)}`,
    ],
  ])('finds the token in %s', (_kind, url) => {
    expect(readInviteToken(url)).toBe('token');
  });

  test('returns null for a plain sign-in link', () => {
    expect(readInviteToken('https://kladde.example/?mode=signIn&oobCode=code')).toBeNull();
  });
});
