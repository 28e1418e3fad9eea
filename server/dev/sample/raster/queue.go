package raster

// Queue is a binary min-heap of cells. Unlike container/heap, it does not allocate per element,
// which matters for the tens of millions of cells that erosion visits.
type Queue struct {
	entries []queueEntry
}

type queueEntry struct {
	priority float32
	cell     int32
}

// Len returns the number of queued cells.
func (q *Queue) Len() int {
	return len(q.entries)
}

// Push adds cell with the given priority.
func (q *Queue) Push(cell int, priority float32) {
	index := len(q.entries)
	q.entries = append(q.entries, queueEntry{})
	for index > 0 && q.entries[(index-1)/2].priority > priority {
		q.entries[index] = q.entries[(index-1)/2]
		index = (index - 1) / 2
	}
	q.entries[index] = queueEntry{priority, int32(cell)}
}

// Pop removes and returns the cell with the lowest priority.
func (q *Queue) Pop() (cell int, priority float32) {
	entries := q.entries
	count := len(entries) - 1
	first, last := entries[0], entries[count]
	index := 0
	for child := 1; child < count; child = 2*index + 1 {
		if child+1 < count && entries[child+1].priority < entries[child].priority {
			child++
		}
		if last.priority <= entries[child].priority {
			break
		}
		entries[index] = entries[child]
		index = child
	}
	entries[index] = last
	q.entries = entries[:count]
	return int(first.cell), first.priority
}
