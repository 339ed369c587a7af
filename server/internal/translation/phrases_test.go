package translation_test

import (
	"slices"
	"sync"
	"testing"

	"hamzaban.app/server/internal/translation"
)

var testPhrases = []translation.Phrase{
	{English: []string{"Thank you"}, Written: "دست شما درد نکند", Spoken: "دستت درد نکنه", Match: "fa", NoteEnglish: "Thanks for a favor.", NotePersian: "تشکر"},
	{English: []string{"I don't eat meat"}, Written: "گوشت نمیخورم", Match: "both", NoteEnglish: "Excludes poultry."},
	{English: []string{"I'm not in the mood"}, Written: "حوصله ندارم", Match: "both", NoteEnglish: "Informal."},
	{English: []string{"How much is this?"}, Written: "قیمت این چقدر است؟", Spoken: "این چنده؟", Match: "both"},
	{English: []string{"Is it open?"}, Written: "باز است؟", Spoken: "بازه؟", Match: "both"},
	{English: []string{"No entry", "Do not enter"}, Written: "ورود ممنوع", Spoken: "ورود ممنوع", Match: "both"},
	{English: []string{"I don't know"}, Written: "نمی\u200Cدانم", Spoken: "نمی\u200Cدونم", Match: "both"},
}

func newPhraseService(engine translation.Engine) *translation.Service {
	service := translation.NewService(engine)
	service.SetPhrases(testPhrases)
	return service
}

func TestPhraseTable(t *testing.T) {
	tests := []struct {
		name           string
		direction      translation.Direction
		text, expected string
	}{
		{"matches any wording in any case", enfa, "DO NOT ENTER!", "ورود ممنوع!"},
		{"matches a space for a ZWNJ and Arabic letters", faen, "نمي دونم", "I don't know"},
		{"matches a sentence of a longer message", faen, "رسیدم. این چنده؟ 🙏", "Engine. How much is this? 🙏"},
		{"matches a question without its mark", faen, "این چنده", "How much is this?"},
		{"matches a phrase after a greeting", faen, "سلام این چنده؟", "Engine, how much is this?"},
		{"matches an idiom as a clause", faen, "دستت درد نکنه، عالی بود.", "Thank you, Engine."},
		{"matches an idiom without punctuation around it", faen, "آقا واقعا دستت درد نکنه عالی بود", "Engine, thank you, Engine"},
		{"does not match an idiom in a subordinate clause", faen, "مواظب باش که دستت درد نکنه", "Engine"},
		{"does not match an idiom inside a wish", faen, "مواظب باش دستت درد نکنه", "Engine"},
		{"does not cut an idiom from a list of nouns", faen, "مرغ و گوشت نمیخورم", "Engine"},
		{"matches an idiom after a verb and a conjunction", faen, "عالی بود و دستت درد نکنه", "Engine, thank you"},
		{"does not cut an idiom from its complement", faen, "حوصله ندارم برم بیرون", "Engine"},
		{"matches an idiom with its pronoun", faen, "من حوصله ندارم", "I'm not in the mood"},
		{"does not match part of a clause", enfa, "I don't know the way", "Engine"},
		{"does not turn a statement into a question", faen, "باز است", "Engine"},
		{"does not match a Persian-only row from English", enfa, "Thank you", "Engine"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			service := newPhraseService(newConstantEngine("Engine", nil))
			if actual := mustTranslate(t, service, test.direction, test.text).Text; actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestPhraseTableGivesEachNoteOnce(t *testing.T) {
	expected := []translation.Note{{Phrase: "دستت درد نکنه", English: "Thanks for a favor.", Persian: "تشکر"}}

	actual := mustTranslate(t, newPhraseService(newScriptedEngine(nil)), faen, "دستت درد نکنه. دستت درد نکنه!").Notes

	if !slices.Equal(expected, actual) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestPhraseTableAnswersWhileTheModelsAreMissing(t *testing.T) {
	service := newPhraseService(newConstantEngine("", translation.ErrModelsUnavailable))

	const expected = "Thank you. How much is this?"
	if actual := mustTranslate(t, service, faen, "دستت درد نکنه. این چنده؟").Text; actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestSetPhrasesIsSafeWhileTranslating(t *testing.T) {
	service := newPhraseService(newScriptedEngine(nil))
	var group sync.WaitGroup
	defer group.Wait()

	for range 20 {
		group.Go(func() { service.SetPhrases(testPhrases) })
		const expected = "ورود ممنوع"
		if actual := mustTranslate(t, service, enfa, "No entry").Text; actual != expected {
			t.Errorf("expected %q, actual %q", expected, actual)
		}
	}
}
