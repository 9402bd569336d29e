import { html } from '../html';

describe('html', () => {
  it('escapes interpolated text', () => {
    expect(html`<p>${`<b a="1" b='2'>&`}</p>`.markup).toBe(
      '<p>&#60;b a=&#34;1&#34; b=&#39;2&#39;&#62;&#38;</p>',
    );
  });

  it('escapes the text of nested markup once', () => {
    expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe(
      '<p><b>&#38;</b></p>',
    );
  });

  it('joins arrays without their null values', () => {
    expect(html`<p>${['a', null, 0]}</p>`.markup).toBe('<p>a0</p>');
  });
});
