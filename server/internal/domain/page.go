package domain

// Page selects one page of a list. Number starts at 1.
type Page struct {
	Number int
	Size   int
}

// Offset returns the number of rows before the page.
func (p Page) Offset() int {
	return (p.Number - 1) * p.Size
}
