package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strings"
)

var protectedTemplates = map[string][]string{
	"en": {
		"Open {url} to book a seat.", "The map is at {url}", "{url}", "Is {url} the right page, or is it {url}?",
		"Write to {email} before you arrive.", "My address is {email} and my website is {url}.", "Ask {mention} about the tickets {emoji}",
		"{mention} thanks for the photos {emoji} they are lovely", "I went there with {mention} and {mention}.",
		"What a day in the desert {hashtag} {hashtag} {emoji}", "{emoji} Share your pictures with {hashtag}!",
		"We had {emoji} for dinner (see {url}).", "Tell {mention} to send the form to {email} or upload it at {url} {emoji}",
	},
	"fa": {
		"برای رزرو صندلی {url} را باز کنید.", "نقشه اینجاست: {url}", "{url}", "صفحه درست {url} است یا {url}؟",
		"قبل از رسیدن به {email} ایمیل بزنید.", "ایمیلم {email} و سایتم {url} است.", "درباره بلیت\u200Cها از {mention} بپرس {emoji}",
		"{mention} مرسی بابت عکسا {emoji} خیلی قشنگن", "با {mention} و {mention} رفتم اونجا.",
		"چه روزی بود در کویر {hashtag} {hashtag} {emoji}", "{emoji} عکس\u200Cهایتان را با {hashtag} منتشر کنید!",
		"شام {emoji} خوردیم ({url} را ببین).", "به {mention} بگو فرم را به {email} بفرستد یا در {url} بارگذاری کند {emoji}",
	},
}

func runProtected(ctx context.Context, opts options) error {
	return checkGenerated(ctx, opts, generator{protectedTemplates, fillProtectedSlot})
}

func fillProtectedSlot(random *rand.Rand, slot, _ string, _ int) slotValue {
	// The number makes each span unique in its sentence.
	name := fmt.Sprintf("%s%d", pickItem(random, "Tour_Desk", "sara", "Yazd", "aB", "night_train", "HOTEL"), 10_000+random.IntN(90_000))
	var text string
	switch slot {
	case "{url}":
		text = fmt.Sprintf(pickItem(random, "https://example.org/Map?id=%s&lang=fa", "www.example.com/%s", "example.net/a-b/%s.html#Top",
			"https://example.org/wiki/تخت_جمشيد_۲_(%s)", "http://example.com:8080/%s?q=%%D8%%B3,1"), name)
	case "{email}":
		text = fmt.Sprintf(pickItem(random, "%s@example.org", "first.%s+trip@mail.example.com"), name)
	case "{mention}":
		text = "@" + name
	case "{hashtag}":
		text = "#" + pickItem(random, "", "سفر_", "نوروز۱۴۰۳_", "كوير\u200Cگردي_") + name
	default:
		text = pickItem(random, "🎉", "😂😂😂", "❤️", "👍🏽", "🇮🇷", "👨\u200D👩\u200D👧", "🏳️\u200D🌈", "1️⃣", "☕", "🙏🌹")
	}
	return slotValue{text, func(translation string) bool { return strings.Count(translation, text) == 1 }}
}
