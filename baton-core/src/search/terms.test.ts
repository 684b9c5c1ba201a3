import { describe, expect, it } from 'vitest';
import { matchesQuery } from './terms';

describe('matchesQuery', () => {
  it.each([
    ['I want a refund', '  REF '],
    ['Café crème', 'cafe CREME'],
    ['Diyarbakır İstanbul', 'DIYARBAKIR istanbul'],
    ['Hauptstraße 5', 'hauptstrasse'],
    ['STRAẞE', 'strass'],
    ['Łódź København Đà Nẵng', 'lodz kobenhavn da nang'],
    ['ΟΔΥΣΣΕΥΣ', 'οδύσ'],
    ['ＯＲＤＥＲ　４４１７', 'order 4417'],
    ['mara.olsen@example.com', 'Mara.Olsen@ex'],
    ['我想吃北京烤鸭', '烤鸭'],
    ['我想吃北京烤鸭', '鸭'],
    ['订单AB12在哪里', 'ab12'],
    ['ｶﾞｰﾃﾞﾝの注文', 'ガーデン'],
    ['ขอคืนเงินค่ะ', 'คืนเงิน'],
    ['أَيْنَ طلبي', 'اين'],
  ])('finds "%s" with the query "%s"', (text, query) => {
    expect(matchesQuery([text], query)).toBe(true);
  });

  it.each([
    ['I want a refund', 'fund'],
    ['I want a refund', 'refund today'],
    ['我想吃北京烤鸭', '京北'],
    ['Really?!', '?!'],
  ])('does not find "%s" with the query "%s"', (text, query) => {
    expect(matchesQuery([text], query)).toBe(false);
  });

  it('finds words that are in different texts', () => {
    expect(matchesQuery(['Mara Olsen', 'a broken pot'], 'pot mara')).toBe(true);
  });
});
