package domain

import (
	"math"
	"strconv"
	"strings"
)

// maxMatchPathCount admits three unbounded repetitions in a row on 200
// characters, and two on 4000. It refuses any nested unbounded repetition.
const maxMatchPathCount = 20_000_000

// groupPathCount counts the paths through a group that is still open.
type groupPathCount struct {
	earlierAlternatives float64
	currentAlternative  float64
}

// countMatchPaths returns an upper bound on the paths that a backtracking engine
// tries before it rejects a value. The parentheses in tokens must be balanced.
// It does not use regexp/syntax, whose parser merges overlapping alternatives
// such as (\d|\w) and so hides their cost.
func countMatchPaths(tokens []patternToken, maxValueLength int) float64 {
	group := groupPathCount{currentAlternative: 1}
	var outerGroups []groupPathCount
	for _, token := range tokens {
		switch token.text {
		case "(", "(?:":
			outerGroups = append(outerGroups, group)
			group = groupPathCount{currentAlternative: 1}
		case "|":
			group = groupPathCount{earlierAlternatives: group.getTotal(), currentAlternative: 1}
		case ")":
			pathCount := countRepetitionPaths(group.getTotal(), token.quantifier, maxValueLength)
			lastIndex := len(outerGroups) - 1
			group, outerGroups = outerGroups[lastIndex], outerGroups[:lastIndex]
			group.currentAlternative *= pathCount
		default:
			group.currentAlternative *= countRepetitionPaths(1, token.quantifier, maxValueLength)
		}
	}
	return group.getTotal()
}

func (g groupPathCount) getTotal() float64 {
	return g.earlierAlternatives + g.currentAlternative
}

func countRepetitionPaths(bodyPathCount float64, quantifier string, maxValueLength int) float64 {
	minCount, maxCount := parseQuantifier(quantifier)
	maxCount = max(minCount, min(maxCount, maxValueLength))
	total := 0.0
	for count := minCount; count <= maxCount; count++ {
		total += math.Pow(bodyPathCount, float64(count))
	}
	return total
}

func parseQuantifier(quantifier string) (minCount, maxCount int) {
	if quantifier == "" {
		return 1, 1
	}
	switch quantifier[0] {
	case '?':
		return 0, 1
	case '*':
		return 0, math.MaxInt
	case '+':
		return 1, math.MaxInt
	}
	minText, maxText, isRange := strings.Cut(strings.Trim(quantifier, "{}?"), ",")
	minCount, _ = strconv.Atoi(minText)
	if !isRange {
		return minCount, minCount
	}
	maxCount, err := strconv.Atoi(maxText)
	if err != nil {
		return minCount, math.MaxInt
	}
	return minCount, maxCount
}
